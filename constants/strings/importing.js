export default {
    emptyFile: 'The file is empty',
    wrongType: 'This is not a MagicaVoxel .vox file or a .voxproj project file',
    fileTooLarge: 'The file is larger than {{limit}} MB',
};
