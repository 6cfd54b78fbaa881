import PaintSwitch from './PaintSwitch.js';
import SizeOptions from './SizeOptions.js';

export default function ShapeOptions() {
    return (
        <SizeOptions>
            <PaintSwitch name="filled" />
        </SizeOptions>
    );
}
