import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ChoiceRow from '../../../components/ChoiceRow.js';
import PixelText from '../../../components/PixelText.js';
import Slider from '../../../components/Slider.js';
import { GAP } from '../../../constants/index.js';
import { changeStencil, stencilInUse, usePaintStore } from '../../../data/store/paintStore.js';
import { SPECKLE_GRAINS, STRIPE_DIRECTIONS, WIDEST_EDGE } from '../../../engine/paint/index.js';
import { STEPS } from '../../../engine/project/lattice.js';
import Popover from '../Controls/Popover.js';
import { stencilName } from '../tools/paint/reminders.js';

const CHOICES = {
    none: () => usePaintStore.setState({ stencilKind: null }),
    stripes: () => changeStencil('stripes'),
    speckle: () => changeStencil('speckle', { grain: 'none' }),
    wood: () => changeStencil('speckle', { grain: 'level' }),
    outer: () => changeStencil('edges', { side: 'outer' }),
    inner: () => changeStencil('edges', { side: 'inner' }),
    tile: () => changeStencil('tile'),
};

export default function StencilPopover() {
    const { t } = useTranslation();
    const { stencilKind, stencils } = usePaintStore();
    const stencil = usePaintStore(stencilInUse);
    const field = (name) => ({
        value: stencil[name],
        onChange: (value) => changeStencil(stencilKind, { [name]: value }),
    });
    const named = (group, values) =>
        values.map((value) => ({ value, label: t(`paint.${group}.${value}`) }));
    const kinds = Object.keys(CHOICES).map((value) => ({
        value,
        label: t(`paint.stencils.${value}`),
        disabled: stencils[value] === null,
    }));
    return (
        <Popover width={540} clearOfClose>
            {stencilKind === 'stripes' && (
                <>
                    <View style={styles.row}>
                        <Slider
                            label={t('paint.stripeWidth')}
                            min={1}
                            max={STEPS}
                            style={styles.half}
                            {...field('width')}
                        />
                        <Slider
                            label={t('paint.stripeGap')}
                            min={1}
                            max={STEPS}
                            style={styles.half}
                            {...field('gap')}
                        />
                    </View>
                    <ChoiceRow
                        options={named('directions', Object.keys(STRIPE_DIRECTIONS))}
                        {...field('direction')}
                    />
                </>
            )}
            {stencilKind === 'speckle' && (
                <>
                    <Slider
                        label={t('paint.density')}
                        valueText={t('paint.percent', { value: Math.round(stencil.density * 100) })}
                        min={0.05}
                        max={0.95}
                        step={0.05}
                        {...field('density')}
                    />
                    <ChoiceRow options={named('grains', SPECKLE_GRAINS)} {...field('grain')} />
                </>
            )}
            {stencilKind === 'edges' && (
                <Slider
                    label={t('paint.stripeWidth')}
                    min={1}
                    max={WIDEST_EDGE}
                    {...field('width')}
                />
            )}
            {stencilKind === 'tile' && <PixelText>{t('paint.tileInUse')}</PixelText>}
            <ChoiceRow
                options={kinds}
                value={stencil === null ? 'none' : stencilName(stencil)}
                onChange={(name) => CHOICES[name]()}
            />
        </Popover>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: GAP.large },
    half: { flex: 1 },
});
