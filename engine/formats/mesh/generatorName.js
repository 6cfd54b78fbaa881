/** How a file's metadata names the app that wrote it. */
export const generatorName = (version) => `Voxel 3D Model Editor ${version}`;
