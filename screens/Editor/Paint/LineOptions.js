import PaintSwitch from './PaintSwitch.js';
import SizeOptions from './SizeOptions.js';

export default function LineOptions() {
    return (
        <SizeOptions>
            <PaintSwitch name="snap" />
            <PaintSwitch name="wrap" />
        </SizeOptions>
    );
}
