import { CHUNK_SIZE } from '../../project/lattice.js';
import { Refusal } from '../../Refusal.js';
import {
    INSTANCE_LIMIT,
    MODEL_SIDE,
    NESTING_LIMIT,
    PLACED_BLOCK_LIMIT,
    PLACED_CHUNK_LIMIT,
} from './limits.js';
import { compose, TO_Y_UP } from './nodeTransform.js';

// A level is a transform and its group. The root and the shape add a pair each.
const DEPTH_LIMIT = 2 * NESTING_LIMIT + 4;

const AT_ROOT = { transform: TO_Y_UP, name: '', hidden: false, layerId: -1 };

const chunksAlong = (side) => Math.ceil(Math.min(side, MODEL_SIDE) / CHUNK_SIZE);

// A branch is a node with its `children` and the totals of all that it places.

function leaf(model) {
    const blocks = model.records.length;
    if (blocks === 0) return branch(null, []);
    const room = model.size.reduce((product, side) => product * chunksAlong(side), 1);
    return { model, instances: 1, blocks, chunks: Math.min(blocks, room), depth: 1 };
}

function branch(node, children) {
    const total = (key) => children.reduce((sum, child) => sum + child[key], 0);
    return {
        node,
        children: children.filter((child) => child.instances > 0),
        instances: total('instances'),
        blocks: total('blocks'),
        chunks: total('chunks'),
        depth: 1 + children.reduce((deepest, child) => Math.max(deepest, child.depth), 0),
    };
}

// Nodes can have several parents, so a small file can describe billions of instances. Each node is
// sized once here, and nothing is expanded until the totals have passed the limits.
function sizeUp(file) {
    const branches = new Map();
    const reached = new Set();

    const isDamaged = () => ['nTRN', 'nGRP', 'nSHP'].some((type) => file.invalid.has(type));

    function missing(from) {
        // A link to a node that was skipped is no fault of its own.
        if (!isDamaged()) file.invalid.add(from);
        return branch(null, []);
    }

    function visit(id, from, depth) {
        const node = file.nodes.get(id);
        if (node === undefined) return missing(from);
        if (branches.get(id) === null) throw new Refusal('vox.loop');
        if (depth + (branches.get(id)?.depth ?? 1) > DEPTH_LIMIT) {
            throw new Refusal('vox.tooDeep', { limit: NESTING_LIMIT });
        }
        if (branches.has(id)) return branches.get(id);
        branches.set(id, null);
        if (node.type === 'nSHP') {
            const model = file.models[node.modelId];
            reached.add(model);
            branches.set(id, model ? leaf(model) : missing(node.type));
        } else {
            const children = node.children.map((child) => visit(child, node.type, depth + 1));
            branches.set(id, branch(node, children));
        }
        return branches.get(id);
    }

    const root = visit(0, 'nTRN', 0);
    // The models that a damaged graph has let go of are kept, unmoved.
    const strays = isDamaged() ? file.models.filter((model) => !reached.has(model)) : [];
    return branch(null, [root, ...strays.map(leaf)]);
}

function checkTotals({ instances, blocks, chunks }) {
    if (instances > INSTANCE_LIMIT)
        throw new Refusal('vox.tooManyObjects', { limit: INSTANCE_LIMIT });
    if (blocks > PLACED_BLOCK_LIMIT) {
        throw new Refusal('vox.tooManyBlocks', { limit: PLACED_BLOCK_LIMIT });
    }
    if (chunks > PLACED_CHUNK_LIMIT) throw new Refusal('vox.tooSpreadOut');
}

function descend(above, node, layers) {
    if (node?.type !== 'nTRN') return above;
    const layerId = node.layerId < 0 ? above.layerId : node.layerId;
    // An object has one layer, so the hidden layer of a group round it must hide the object itself.
    const leavesHiddenLayer = layerId !== above.layerId && layers.get(above.layerId)?.hidden;
    return {
        transform: compose(above.transform, node.transform),
        name: node.name || above.name,
        hidden: above.hidden || node.hidden || leavesHiddenLayer === true,
        layerId,
    };
}

/** A job that lists a file's instances, each `{ model, transform, name, hidden, layerId }`. */
export function* listInstances(file) {
    // With no graph, nothing says where a second model would stand.
    const first = file.models.filter(({ records }) => records.length > 0).slice(0, 1);
    const root = file.nodes.size > 0 ? sizeUp(file) : branch(null, first.map(leaf));
    checkTotals(root);
    const instances = [];
    const waiting = [[root, AT_ROOT]];
    while (waiting.length > 0) {
        const [{ model, node, children }, above] = waiting.pop();
        if (model) {
            yield instances.push({ ...above, model }) / root.instances;
            continue;
        }
        const here = descend(above, node, file.layers);
        for (let at = children.length - 1; at >= 0; at--) waiting.push([children[at], here]);
    }
    return instances;
}
