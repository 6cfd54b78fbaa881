import ScreenFrame from '../components/ScreenFrame.js';

export default function EditorScreen({ navigation }) {
    return <ScreenFrame onBack={navigation.goBack} />;
}
