import Icon from './Icon.js';
import SpringButton from './SpringButton.js';

/** `label` is its accessible name; see Icon for the rest. */
export default function IconButton({ icon, light, small, selected, ...button }) {
    return (
        <SpringButton selected={selected} {...button}>
            <Icon name={icon} light={light} small={small} selected={selected} />
        </SpringButton>
    );
}
