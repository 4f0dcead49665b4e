// Makes dist/phone, which `cap sync` copies into the Android and iOS projects.
import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tsImport } from 'tsx/esm/api';

const { phonePage } = await tsImport('./phone-page.ts', import.meta.url);

const service = URL.parse(process.env.SERVICE_URL ?? '');
if (service?.protocol !== 'https:' || service.href !== `${service.origin}/`) {
  console.error("Set SERVICE_URL to the service's address, like https://feedback.school.example");
  process.exit(1);
}

rmSync('dist/phone', { recursive: true, force: true });
// Android's packager takes a file and its .gz for duplicates, and a shell needs no service worker.
cpSync('dist/app', 'dist/phone', {
  recursive: true,
  filter: (path) => !/(\.br|\.gz|service-worker\.js)$/.test(path),
});
cpSync('scripts/phone-error.html', 'dist/phone/phone-error.html');
const page = 'dist/phone/index.html';
writeFileSync(page, phonePage(readFileSync(page, 'utf8'), service.origin));
