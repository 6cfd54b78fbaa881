import ScreenFrame from '../components/ScreenFrame.js';

export default function ExportScreen({ navigation }) {
    return <ScreenFrame onBack={navigation.goBack} />;
}
