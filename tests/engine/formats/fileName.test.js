import assert from 'node:assert/strict';
import { test } from 'node:test';

import { fileName } from '../../../engine/formats/fileName.js';

test('any project name gives a safe file name', () => {
    const cases = {
        'Café / "roof"\n2': 'Cafe-roof-2.glb',
        '../../up': 'up.glb',
        'a[1] 100%#?': 'a-1-100.glb',
        '🏠': 'model.glb',
        '小屋が 집': '小屋が-집.glb',
        Йога: 'Йога.glb',
        ['Ёлка'.normalize('NFD')]: 'Ёлка.glb',
        'Ἀθῆναι, σπίτι': 'Ἀθῆναι-σπίτι.glb',
        'น้ำ 𠮷々': 'น้ำ-𠮷々.glb',
        'Việt Ｎａｍ': 'Viet-Nam.glb',
        'a／b\u202ec': 'a-b-c.glb',
        nul: 'nul-model.glb',
        ['ﬃ'.repeat(60)]: `${'ffi'.repeat(20)}.glb`,
    };
    for (const [name, expected] of Object.entries(cases)) {
        assert.equal(fileName(name, 'glb'), expected);
    }
});
