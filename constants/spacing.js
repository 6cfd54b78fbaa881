export const GAP = { tiny: 4, small: 8, medium: 12, large: 20 };

export const CORNER = { control: 4, panel: 10 };

export const BORDER_WIDTH = 3;

/** The least height and width of anything that can be tapped. */
export const TOUCH_SIZE = 44;

/** An icon's 14-pixel disc, and the 16-pixel cell that also holds its yellow ring. */
export const ICON_SIZE = {
    tablet: { disc: 56, cell: 64 },
    phone: { disc: 42, cell: 48 },
};

export const SIDE_PANEL_WIDTH = 264;

/** Points to a texel when the flat canvas first takes the whole screen. */
export const FLAT_SCALE = { phone: 6, tablet: 10 };

export const SHEET_WIDTH = { phone: 372, tablet: 400 };

/** A window narrower or lower than this takes the phone layout. */
export const TABLET_WINDOW = { width: 960, height: 600 };
