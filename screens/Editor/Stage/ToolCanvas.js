import { usePaintStore } from '../../../data/store/paintStore.js';
import { useToolInHand } from '../tools/index.js';

/** What the tool in hand shows in the viewport's place, while that is switched on. */
export default function ToolCanvas({ stage }) {
    const { layout } = useToolInHand();
    const isShown = usePaintStore((state) => state.canvasShown);
    return isShown && layout ? <layout.Canvas stage={stage} /> : null;
}
