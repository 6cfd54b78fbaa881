import { useEditorStore } from '../../../data/store/editorStore.js';
import ColourPicker from '../Colour/ColourPicker.js';
import BrushPopover from '../Paint/BrushPopover.js';
import LetteringPopover from '../Paint/LetteringPopover.js';
import StencilPopover from '../Paint/StencilPopover.js';
import { useHasPaintPanel } from '../Paint/useHasPaintPanel.js';

/** Whichever popover is open. Each leaves out what the tablet's paint panel already shows. */
export default function Popovers({ project }) {
    const popover = useEditorStore((state) => state.popover);
    const hasPanel = useHasPaintPanel();
    if (popover === 'colour') return <ColourPicker project={project} withMaterials={!hasPanel} />;
    if (popover === 'brush') return <BrushPopover withHardness={!hasPanel} />;
    if (popover === 'stencil') return <StencilPopover />;
    if (popover === 'lettering') return <LetteringPopover />;
    return null;
}
