import { useKeepSquare } from '../tools/keepSquare.js';
import ActiveOutline from './ActiveOutline.js';
import HeightArrow from './HeightArrow.js';

export default function PlaceOverlay({ stage }) {
    useKeepSquare(stage.document);
    return (
        <>
            <ActiveOutline stage={stage} />
            <HeightArrow stage={stage} />
        </>
    );
}
