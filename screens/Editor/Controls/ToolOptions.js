import { StyleSheet } from 'react-native';

import { GAP } from '../../../constants/index.js';
import MirrorOptions from '../Mirror/MirrorOptions.js';
import { useToolInHand } from '../tools/index.js';
import Stack from './Stack.js';

/**
 * The bar under the viewport: the options of the tool in hand, and then of its mode. It keeps
 * clear of so many `covered` points at its right, in two rows if it must.
 */
export default function ToolOptions({ stage, covered = 0 }) {
    const { levels, mirrors, layout } = useToolInHand();
    const partsOf = (slot) =>
        levels.map((tool) => {
            const Part = tool[slot];
            return Part && <Part key={tool.id} stage={stage} tool={tool} />;
        });
    return (
        <Stack row style={[styles.bar, covered > 0 && { marginRight: covered, flexWrap: 'wrap' }]}>
            {mirrors && <MirrorOptions hasSwitch={!layout} />}
            {partsOf('Options')}
            {partsOf('LastOptions')}
        </Stack>
    );
}

const styles = StyleSheet.create({
    bar: { justifyContent: 'center', gap: GAP.tiny },
});
