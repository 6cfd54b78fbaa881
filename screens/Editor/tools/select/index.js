import { useSelectStore } from '../../../../data/store/selectStore.js';
import blocks from './blocks.js';
import objects from './objects.js';
import SelectBar from './SelectBar.js';

export default {
    id: 'select',
    name: 'editor.tools.select',
    icon: 'select',
    settings: useSelectStore,
    modes: [objects, blocks],
    modeKey: 'mode',
    enter: () => useSelectStore.setState({ mode: null }),
    Options: SelectBar,
};
