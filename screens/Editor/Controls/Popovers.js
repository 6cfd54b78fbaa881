import { useEditorStore } from '../../../data/store/editorStore.js';
import ColourPicker from '../Colour/ColourPicker.js';
import BrushPopover from '../Paint/BrushPopover.js';
import LetteringPopover from '../Paint/LetteringPopover.js';
import StencilPopover from '../Paint/StencilPopover.js';
import { usePaintPanel } from '../Paint/usePaintPanel.js';

/** Whichever popover is open. Each leaves out what the tablet's paint panel already shows. */
export default function Popovers({ project }) {
    const popover = useEditorStore((state) => state.popover);
    const { isTall } = usePaintPanel();
    if (popover === 'colour') return <ColourPicker project={project} withMaterials={!isTall} />;
    if (popover === 'brush') return <BrushPopover withHardness={!isTall} />;
    if (popover === 'stencil') return <StencilPopover />;
    if (popover === 'lettering') return <LetteringPopover />;
    return null;
}
