import { usePaintStore } from '../../../data/store/paintStore.js';
import SwatchBar from '../Colour/SwatchBar.js';
import { activePaintTool } from '../tools/paint/paintTools.js';

export default function PaintSwatches(props) {
    const { bringsColours } = usePaintStore(activePaintTool);
    return bringsColours ? null : <SwatchBar {...props} />;
}
