import { createContext, runInContext } from 'node:vm';

const kindOf = (value) => Object.prototype.toString.call(value).slice(8, -1);

/**
 * A stand-in for a worklet runtime: a context with nothing but the language and `globals`. A
 * worklet arrives as the Babel plugin's code with a copy of its closure, and so does all data.
 */
export function createIsolatedRuntime(globals = {}) {
    const context = createContext({ ...globals });
    const inside = (code) => runInContext(code, context);
    // As on a device, whatever is sent a second time arrives as it was the first time.
    const copies = new WeakMap();

    function copyFunction(worklet, path) {
        if (!worklet.__workletHash) throw new Error(`${path} is not a worklet.`);
        const self = inside('({})');
        for (const [name, value] of Object.entries(worklet.__closure)) {
            if (value === undefined) throw new Error(`${path} captured ${name} before it was set.`);
        }
        self.__closure = copy(worklet.__closure, path);
        self._recur = inside(`(${worklet.__initData.code}\n)`).bind(self);
        return self._recur;
    }

    function copyObject(value, path) {
        const kind = kindOf(value);
        if (kind === 'Function') return copyFunction(value, path);
        if (ArrayBuffer.isView(value)) return inside(kind).from(value);
        if (kind === 'Map' || kind === 'Set') return new (inside(kind))(copy([...value], path));
        if (kind !== 'Array' && Object.getPrototypeOf(value) !== Object.prototype) {
            throw new Error(`${path} is a ${kind}, which does not cross.`);
        }
        const copied = inside(kind === 'Array' ? '[]' : '({})');
        for (const [key, item] of Object.entries(value)) copied[key] = copy(item, `${path}.${key}`);
        // A development build ignores later writes to what it has sent.
        Object.freeze(value);
        return copied;
    }

    function copy(value, path = 'argument') {
        if (value !== Object(value)) return value;
        if (!copies.has(value)) copies.set(value, copyObject(value, path));
        return copies.get(value);
    }

    return { copy, call: (worklet, ...args) => copy(worklet, worklet.name)(...copy(args)) };
}

/** Brings plain data back out of a runtime. */
export function copyOut(value) {
    if (value !== Object(value)) return value;
    if (ArrayBuffer.isView(value)) return globalThis[kindOf(value)].from(value);
    if (Array.isArray(value)) return Array.from(value, copyOut);
    return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, copyOut(item)]));
}
