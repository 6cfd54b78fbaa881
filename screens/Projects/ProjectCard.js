import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';

import Icon from '../../components/Icon.js';
import IconButton from '../../components/IconButton.js';
import PixelText, { LARGEST_SYSTEM_SCALE } from '../../components/PixelText.js';
import SpringButton from '../../components/SpringButton.js';
import {
    BORDER_WIDTH,
    CORNER,
    DISABLED_OPACITY,
    GAP,
    INK,
    TYPE_SCALE,
} from '../../constants/index.js';
import { shortenMiddle } from '../../engine/shortenMiddle.js';
import { useWindowSize } from '../../hooks/useWindowSize.js';
import { STARTS } from './StartButtons.js';
import { useThumbnailUri } from './useThumbnailUri.js';

// A phone's is lower, so that the next row shows.
const PICTURE_ASPECT = { tablet: 4 / 3, phone: 16 / 9 };

function editedText(t, updatedAt) {
    const date = new Date(updatedAt);
    const isThisYear = date.getFullYear() === new Date().getFullYear();
    return t(isThisYear ? 'projects.editedThisYear' : 'projects.editedEarlier', { date });
}

export default function ProjectCard({ project, width, selected, onOpen, onMenu }) {
    const { t } = useTranslation();
    const { id, name, updatedAt, isUnsaved, problem } = project;
    const { fontScale } = useWindowDimensions();
    const room = width - 2 * (BORDER_WIDTH + GAP.small);
    const length = Math.floor(
        room / (TYPE_SCALE.small * Math.min(fontScale, LARGEST_SYSTEM_SCALE)),
    );
    // A card is known by its name, unless a button of this screen has that name too.
    const isLikeButton = STARTS.some((start) => t(`projects.${start}`) === name);
    const trouble = isUnsaved
        ? 'notSaved'
        : problem && (problem === 'projects.damaged' ? 'isDamaged' : 'cannotOpen');
    const aspectRatio = PICTURE_ASPECT[useWindowSize().isPhone ? 'phone' : 'tablet'];
    const uri = useThumbnailUri(id);
    return (
        <View style={{ width }}>
            <SpringButton
                label={isLikeButton ? t('projects.likeButton', { name }) : name}
                faceStyle={[styles.card, selected && styles.selected]}
                onPress={onOpen}
                onLongPress={onMenu}
            >
                <View style={[styles.picture, { aspectRatio }]} aria-hidden>
                    {uri && <Image source={{ uri }} resizeMode="cover" style={styles.thumbnail} />}
                    {uri === null && (
                        <View style={styles.standIn}>
                            <Icon name="place" />
                        </View>
                    )}
                </View>
                <View style={styles.caption}>
                    <PixelText numberOfLines={1}>{shortenMiddle(name, length)}</PixelText>
                    <PixelText numberOfLines={1} ink={trouble ? 'error' : 'muted'}>
                        {trouble ? t(`projects.${trouble}`) : editedText(t, updatedAt)}
                    </PixelText>
                </View>
            </SpringButton>
            <IconButton
                small
                icon="more"
                label={t('projects.actionsFor', { name })}
                style={styles.menu}
                onPress={onMenu}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    card: {
        overflow: 'hidden',
        backgroundColor: INK.panel,
        borderColor: INK.black,
        borderRadius: CORNER.panel,
        borderWidth: BORDER_WIDTH,
    },
    selected: { borderColor: INK.yellow },
    picture: { alignItems: 'center', justifyContent: 'center', backgroundColor: INK.night },
    thumbnail: { position: 'absolute', width: '100%', height: '100%' },
    standIn: { opacity: DISABLED_OPACITY },
    caption: { padding: GAP.small, gap: GAP.tiny },
    menu: { position: 'absolute', top: GAP.small, right: GAP.small },
});
