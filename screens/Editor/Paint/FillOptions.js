import ModeChoice from '../Controls/ModeChoice.js';
import PaintSwitch from './PaintSwitch.js';

export default function FillOptions({ tool, children }) {
    return (
        <ModeChoice tool={tool}>
            <PaintSwitch name="anyColour" />
            {children}
        </ModeChoice>
    );
}
