import { useWindowDimensions } from 'react-native';

import { ICON_SIZE, TABLET_WINDOW } from '../constants/index.js';

/** The window in points, whether it takes the phone layout, and the `icon` size that suits it. */
export function useWindowSize() {
    const { width, height } = useWindowDimensions();
    const isPhone = width < TABLET_WINDOW.width || height < TABLET_WINDOW.height;
    return { width, height, isPhone, icon: isPhone ? ICON_SIZE.phone : ICON_SIZE.tablet };
}
