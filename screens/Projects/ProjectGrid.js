import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { GAP } from '../../constants/index.js';
import { useWindowSize } from '../../hooks/useWindowSize.js';
import ProjectCard from './ProjectCard.js';

// Wide enough for a date and a time in the pixel font.
const LEAST_CARD_WIDTH = { tablet: 250, phone: 220 };

export default function ProjectGrid({ index, selectedId, header, onOpen, onMenu }) {
    const { isPhone } = useWindowSize();
    const [room, setRoom] = useState(0);
    const gap = isPhone ? GAP.medium : GAP.large;
    const least = LEAST_CARD_WIDTH[isPhone ? 'phone' : 'tablet'];
    const columns = Math.max(1, Math.floor((room + gap) / (least + gap)));
    const width = Math.floor((room + gap) / columns - gap);
    return (
        <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
            {room > 0 && (
                <FlatList
                    // A list cannot change its number of columns.
                    key={columns}
                    data={index}
                    ListHeaderComponent={header}
                    numColumns={columns}
                    columnWrapperStyle={columns > 1 && { gap }}
                    contentContainerStyle={{ gap }}
                    renderItem={({ item }) => (
                        <ProjectCard
                            project={item}
                            width={width}
                            selected={item.id === selectedId}
                            onOpen={() => onOpen(item)}
                            onMenu={() => onMenu(item)}
                        />
                    )}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    room: { flex: 1 },
});
