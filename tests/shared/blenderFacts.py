"""Imports a GLB or OBJ file, and prints what Blender made of it as one line of JSON."""
import json
import sys

import bpy
import numpy

# Blender 3.4's glTF importer uses a name that newer NumPy has dropped.
numpy.bool = bool

path = sys.argv[-1]
bpy.ops.wm.read_factory_settings(use_empty=True)
if path.endswith('.glb'):
    bpy.ops.import_scene.gltf(filepath=path)
else:
    bpy.ops.wm.obj_import(filepath=path)


def mapped_inputs(material):
    shader = next(node for node in material.node_tree.nodes if node.type == 'BSDF_PRINCIPLED')
    return [socket.name for socket in shader.inputs if socket.is_linked]


objects = bpy.context.scene.objects
points = [item.matrix_world @ vertex.co for item in objects for vertex in item.data.vertices]
facts = {
    'names': sorted(item.name for item in objects),
    'triangles': sum(len(item.data.polygons) for item in objects),
    'min': [min(point[axis] for point in points) for axis in range(3)],
    'max': [max(point[axis] for point in points) for axis in range(3)],
    'mapped': {material.name: mapped_inputs(material) for material in bpy.data.materials},
    'imagesLoad': all(image.size[0] > 0 for image in bpy.data.images),
}
print('FACTS', json.dumps(facts))
