export const INK = {
    white: '#ffffff',
    black: '#000000',
    // The border of whatever is selected or focused.
    yellow: '#ffe600',
    muted: '#d0d0d0',
    error: '#ffb4a8',
    panel: 'rgba(48, 48, 48, 0.85)',
    // For panels that lie over other text.
    densePanel: '#303030',
    // Sets a row or card apart within a panel.
    band: '#484848',
    shade: 'rgba(0, 0, 0, 0.5)',
    field: '#1c1c1c',
    track: '#8a8a8a',
    night: '#14162b',
    clear: 'transparent',
};

export const PIXEL_FONT = 'PressStart2P';

export const TYPE_SCALE = { small: 12, medium: 15, large: 20, heading: 25, title: 35 };

export const DISABLED_OPACITY = 0.4;

export const AXIS_NAMES = ['X', 'Y', 'Z'];
