import { useToolStore } from '../../../data/store/toolStore.js';
import ColourSwatch from './ColourSwatch.js';

/** The project's swatches, led by the current colour when it is not among them. */
export default function SwatchRow({ swatches, marked, onChoose }) {
    const mixed = useToolStore(({ rgb }) => (swatches.includes(rgb) ? null : rgb));
    return (
        <>
            {mixed !== null && (
                <ColourSwatch
                    showsMaterial
                    rgb={mixed}
                    name="editor.colour.names.mixed"
                    onChoose={onChoose}
                />
            )}
            {swatches.map((rgb) => (
                <ColourSwatch
                    showsMaterial
                    key={rgb}
                    rgb={rgb}
                    marked={rgb === marked}
                    onChoose={onChoose}
                />
            ))}
        </>
    );
}
