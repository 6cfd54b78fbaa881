import { useEditorStore } from '../../../data/store/editorStore.js';
import { useWindowSize } from '../../../hooks/useWindowSize.js';
import ColourPicker from '../Colour/ColourPicker.js';
import BrushPopover from '../Paint/BrushPopover.js';
import LetteringPopover from '../Paint/LetteringPopover.js';
import StencilPopover from '../Paint/StencilPopover.js';

/** Whichever popover is open. Each leaves out what the tablet's paint panel already shows. */
export default function Popovers({ project }) {
    const { isPhone } = useWindowSize();
    const popover = useEditorStore((state) => state.popover);
    const hasPanel = useEditorStore((state) => state.tool === 'paint') && !isPhone;
    if (popover === 'colour') return <ColourPicker project={project} withMaterials={!hasPanel} />;
    if (popover === 'brush') return <BrushPopover withHardness={!hasPanel} />;
    if (popover === 'stencil') return <StencilPopover />;
    if (popover === 'lettering') return <LetteringPopover />;
    return null;
}
