import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Icon from '../../components/Icon.js';
import PixelText from '../../components/PixelText.js';
import SpringButton from '../../components/SpringButton.js';
import { CORNER, GAP, ICON_SIZE, INK } from '../../constants/index.js';
import { useWindowSize } from '../../hooks/useWindowSize.js';

const ICON_OF = { samples: 'samples', openFile: 'new', import: 'import', new: 'plus' };

/** The ways to begin a project, by string key. The main one is last. */
export const STARTS = Object.keys(ICON_OF);

/** `onPress` has a function for each of STARTS. */
export default function StartButtons({ onPress }) {
    const { t } = useTranslation();
    // A phone has room for the four names in one row, but not for their icons.
    const { isPhone } = useWindowSize();
    const hasIcon = (start) => !isPhone || start === 'new';
    return (
        <View style={[styles.row, { gap: isPhone ? GAP.small : GAP.medium }]}>
            {STARTS.map((start) => (
                <SpringButton
                    key={start}
                    label={t(`projects.${start}`)}
                    faceStyle={[styles.button, !hasIcon(start) && styles.bare]}
                    onPress={onPress[start]}
                >
                    {hasIcon(start) && <Icon small light={start === 'new'} name={ICON_OF[start]} />}
                    <PixelText>{t(`projects.${start}`)}</PixelText>
                </SpringButton>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        flexShrink: 1,
        justifyContent: 'center',
    },
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: GAP.small,
        padding: GAP.tiny,
        paddingRight: GAP.large,
        backgroundColor: INK.black,
        borderRadius: CORNER.panel,
    },
    bare: {
        height: ICON_SIZE.phone.cell + 2 * GAP.tiny,
        paddingLeft: GAP.medium,
        paddingRight: GAP.medium,
    },
});
