import { useTooltip } from '../hooks/useTooltip.js';
import Icon from './Icon.js';
import SpringButton from './SpringButton.js';

/** `label` is its accessible name, which holding or hovering shows; see Icon for the rest. */
export default function IconButton({ icon, light, small, selected, ...button }) {
    const [ref, tooltip] = useTooltip(button.label);
    const naming = {
        onHoverIn: tooltip.showSoon,
        onHoverOut: tooltip.hide,
        onPressIn: tooltip.hide,
        onLongPress: tooltip.show,
        onPressOut: tooltip.hideSoon,
    };
    return (
        <SpringButton ref={ref} selected={selected} naming={naming} {...button}>
            <Icon name={icon} light={light} small={small} selected={selected} />
        </SpringButton>
    );
}
