import { spawnSync } from 'node:child_process';

it('prints one line with the cause, and exits with status 1, when a feed has no value', () => {
  const { status, stdout, stderr } = spawnSync('npm', ['run', '-s', 'feed', 'scoreboard/nba'], {
    encoding: 'utf8',
    env: { ...process.env, SPORTS_API_URL: '' },
  });

  expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
  expect(stderr).toMatch(/^Feed "scoreboard\/nba" has no value .* No URL is set .*\n$/);
});
