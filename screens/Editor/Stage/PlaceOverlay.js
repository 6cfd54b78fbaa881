import ActiveOutline from './ActiveOutline.js';
import HeightArrow from './HeightArrow.js';

export default function PlaceOverlay({ stage }) {
    return (
        <>
            <ActiveOutline stage={stage} />
            <HeightArrow stage={stage} />
        </>
    );
}
