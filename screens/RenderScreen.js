import ScreenFrame from '../components/ScreenFrame.js';

export default function RenderScreen({ navigation }) {
    return <ScreenFrame onBack={navigation.goBack} />;
}
