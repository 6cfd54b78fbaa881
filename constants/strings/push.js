export default {
    modes: { nudge: 'Nudge', slope: 'Slope', extrude: 'Extrude' },
    kind: 'What to nudge',
    kinds: { auto: 'Auto', face: 'Face', edge: 'Edge', corner: 'Corner' },
    reaches: { one: 'One', all: 'All', ring: 'Ring' },
    pitches: 'Pitch',
    pitch: '1:{{run}}',

    hints: {
        nudge: 'drag a face, edge or corner inward',
        slope: 'drag an edge down or in to cut it',
        extrude: 'drag a face out or in',
        marked: 'drag what is marked',
    },

    depth: '{{depth}}/{{most}}',
    slopeSize: '{{depth}} by {{run}}',
    deeper: '{{blocks}} deeper',
    in: '-{{blocks}}',
    out: '+{{blocks}}',
    marked: { face: '{{sides.0}}x{{sides.1}}', edge: '{{count}} long' },

    boxSize: '{{sides.0}}x{{sides.1}}x{{sides.2}}',
};
