import {
  HttpRequest,
  provideHttpClient,
  withFetch,
  withInterceptorsFromDi,
} from '@angular/common/http';
import { EnvironmentProviders, importProvidersFrom, makeEnvironmentProviders } from '@angular/core';
import { JwtModule } from '@auth0/angular-jwt';
import { SERVICE_URL } from '../device/shell';
import { BEARER } from './requests';

export function provideSchoolHttp(): EnvironmentProviders {
  const config = {
    tokenGetter: (request?: HttpRequest<unknown>): string | null =>
      request?.context.get(BEARER) ?? null,
    allowedDomains: [new URL(SERVICE_URL).host],
  };
  return makeEnvironmentProviders([
    provideHttpClient(withFetch(), withInterceptorsFromDi()),
    importProvidersFrom(JwtModule.forRoot({ config })),
  ]);
}
