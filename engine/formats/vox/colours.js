import { MAX_EMISSIVE_STRENGTH } from '../../project/palette.js';
import { clamp } from '../../vector.js';

const CUBE_LEVELS = [0xff, 0xcc, 0x99, 0x66, 0x33, 0];
const RAMP_LEVELS = [0xee, 0xdd, 0xbb, 0xaa, 0x88, 0x77, 0x55, 0x44, 0x22, 0x11];
const RAMP_HUES = [0x010000, 0x000100, 0x000001, 0x010101];
const LEAST_STRENGTH = 0.01;

/** The colour of an index, 1 to 255, in a file with no RGBA chunk: a cube, then four ramps. */
export function defaultColour(index) {
    const at = index - 1;
    const level = (stride) => CUBE_LEVELS[Math.floor(at / stride) % 6];
    if (at < 215) return (level(36) << 16) | (level(6) << 8) | level(1);
    return RAMP_HUES[Math.floor((at - 215) / 10)] * RAMP_LEVELS[(at - 215) % 10];
}

function amount(text, otherwise) {
    const value = Number(text);
    return Number.isFinite(value) ? value : otherwise;
}

function emissive({ _emit, _weight, _flux }) {
    const strength = amount(_emit ?? _weight, 1) * 2 ** clamp(amount(_flux, 0), 0, 8);
    return {
        material: 'emissive',
        emissiveStrength: clamp(strength, LEAST_STRENGTH, MAX_EMISSIVE_STRENGTH),
    };
}

function strongestType({ _trans, _alpha, _emit, _metal }) {
    const shares = { _glass: _trans ?? _alpha, _emit, _metal };
    return Object.keys(shares).reduce(
        (best, type) => (amount(shares[type], 0) > amount(shares[best], 0) ? type : best),
        '_diffuse',
    );
}

/** Our material for a MATL chunk's fields. `_type` decides, as other types' fields linger. */
export function materialOf(fields) {
    const type = fields._type === '_blend' ? strongestType(fields) : fields._type;
    if (type === '_emit') return emissive(fields);
    if (type === '_metal') return { material: 'metal' };
    return { material: type === '_glass' || type === '_media' ? 'glass' : 'matte' };
}

/** The MATL fields for a palette entry. */
export function materialFields({ material, emissiveStrength }) {
    if (material === 'metal') return { _type: '_metal', _metal: 1, _weight: 1, _rough: 0.3 };
    if (material === 'glass') {
        return { _type: '_glass', _trans: 0.6, _alpha: 0.6, _weight: 0.6, _rough: 0.1, _ior: 0.3 };
    }
    if (material === 'matte') return { _type: '_diffuse' };
    const _flux = Math.max(0, Math.ceil(Math.log2(emissiveStrength)));
    const _emit = emissiveStrength / 2 ** _flux;
    return { _type: '_emit', _emit, _weight: _emit, _flux };
}
