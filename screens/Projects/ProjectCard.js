import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import emblem from '../../assets/emblem.png';
import IconButton from '../../components/IconButton.js';
import PixelText from '../../components/PixelText.js';
import SpringButton from '../../components/SpringButton.js';
import { BORDER_WIDTH, CORNER, GAP, INK } from '../../constants/index.js';
import { useThumbnail } from './useThumbnail.js';

const PICTURE_ASPECT = 4 / 3;

function editedText(t, updatedAt) {
    const date = new Date(updatedAt);
    const isThisYear = date.getFullYear() === new Date().getFullYear();
    return t(isThisYear ? 'projects.editedThisYear' : 'projects.editedEarlier', { date });
}

export default function ProjectCard({ project, width, selected, onOpen, onMenu }) {
    const { t } = useTranslation();
    const { id, name, updatedAt, problem } = project;
    const uri = useThumbnail(id);
    return (
        <View style={{ width }}>
            <SpringButton
                label={name}
                faceStyle={[styles.card, selected && styles.selected]}
                onPress={onOpen}
                onLongPress={onMenu}
            >
                <View style={[styles.picture, { height: width / PICTURE_ASPECT }]} aria-hidden>
                    {uri && <Image source={{ uri }} resizeMode="cover" style={styles.thumbnail} />}
                    {uri === null && <Image source={emblem} style={styles.emblem} />}
                </View>
                <View style={styles.caption}>
                    <PixelText numberOfLines={1}>{name}</PixelText>
                    <PixelText numberOfLines={1} ink={problem ? 'error' : 'muted'}>
                        {problem ? t('projects.cannotOpen') : editedText(t, updatedAt)}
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
    thumbnail: { width: '100%', height: '100%' },
    emblem: { width: 96, height: 96, opacity: 0.35 },
    caption: { padding: GAP.small, gap: GAP.tiny },
    menu: { position: 'absolute', top: GAP.small, right: GAP.small },
});
