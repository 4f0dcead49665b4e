import { HttpClient } from '@angular/common/http';
import { inject } from '@angular/core';
import { SERVICE_URL } from '../device/shell';
import { SchoolApi } from './school-api';
import { Session } from './session';

export function injectSchoolApi(): (token: string) => SchoolApi {
  const http = inject(HttpClient);
  const session = inject(Session);
  return (token) => new SchoolApi(http, SERVICE_URL, token, () => session.noteRefusal(token));
}
