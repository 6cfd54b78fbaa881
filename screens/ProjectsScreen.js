import ScreenFrame from '../components/ScreenFrame.js';

export default function ProjectsScreen({ navigation }) {
    return <ScreenFrame onBack={navigation.goBack} />;
}
