export default {
    undo: { done: 'Undone: {{edit}}', nothing: 'Nothing to undo' },
    redo: { done: 'Redone: {{edit}}', nothing: 'Nothing to redo' },

    // By the kind given to `document.run` or `document.begin`.
    kinds: {
        place: 'placing blocks',
        erase: 'erasing blocks',
        push: 'a push',
        slope: 'a slope',
        extrude: 'an extrusion',
        smooth: 'smoothing',
        squareUp: 'squaring up',
        keepSquare: 'keeping blocks square',
        symmetry: 'making symmetric',
        mirrorPlane: 'moving a mirror plane',
        move: 'a move',
        objects: 'arranging objects',
        blocks: 'a change to selected blocks',
        addFrom: 'adding objects',
        cut: 'a cut',
        paint: 'painting',
        fill: 'a fill',
        text: 'lettering',
        recovery: 'the work put back after damage',
        tree: 'a change to a layer, object or effect',
    },
    otherKind: 'an edit',
};
