import { driveApp, type DriveOptions } from '../../../dev/driver/driveApp';

const opened: Awaited<ReturnType<typeof driveApp>>[] = [];

/** The app in Chromium, until the test ends. Its console must stay clean. */
export async function openApp(options?: DriveOptions) {
  const app = await driveApp(process.env.LONGSHEET_APP as string, options);
  opened.push(app);
  return app;
}

afterEach(async () => {
  const apps = opened.splice(0);
  const problems = apps.flatMap(app => app.consoleProblems);

  await Promise.all(apps.map(app => app.close()));
  expect(problems).toEqual([]);
});
