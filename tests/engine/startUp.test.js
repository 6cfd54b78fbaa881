import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { test } from 'node:test';

import pencilPlugin from '../../scripts/plugins/withPencilTouches.cjs';
import { inRoot, ROOT, runExpo } from '../../scripts/support/commands.js';

test('npm start stops, and says why, when its port is taken', async (t) => {
    const server = createServer();
    await once(server.listen(0), 'listening');
    t.after(() => server.close());
    const { port } = server.address();
    const { status, stderr } = spawnSync(process.execPath, [inRoot('scripts/start.js')], {
        env: { ...process.env, RCT_METRO_PORT: String(port) },
        encoding: 'utf8',
        timeout: 120000,
    });
    assert.equal(status, 1);
    assert.match(stderr, new RegExp(`^Port ${port} is in use`));
});

test('the iOS build uses the scene life cycle', () => {
    const { stdout } = runExpo(['config', '--type', 'introspect', '--json'], { stdio: 'pipe' });
    const { UISceneConfigurations } = JSON.parse(stdout).ios.infoPlist.UIApplicationSceneManifest;
    assert.equal(UISceneConfigurations.UIWindowSceneSessionRoleApplication.length, 1);
});

test("the Pencil amendment fits gesture handler's source, once, and refuses another", () => {
    const { amend, panSourcePath } = pencilPlugin;
    const amended = amend(readFileSync(panSourcePath(ROOT), 'utf8'));
    assert.match(amended, /touchesBegan:\(NSSet[^}]*UITouch \*landed = \[touches anyObject\];/);
    assert.equal(amend(amended), amended);
    assert.throws(() => amend('@end\n'), /has changed/);
});
