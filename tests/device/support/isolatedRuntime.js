import { createContext, runInContext } from 'node:vm';

// Arguments that a hook's caller may leave out.
const OPTIONAL = ['onAction', 'previewStep', 'loupe'];

const kindOf = (value) => Object.prototype.toString.call(value).slice(8, -1);

function wholeArray(view) {
    if (view.byteLength === view.buffer.byteLength) return view;
    throw new Error('A part of a typed array would take its whole buffer across.');
}

/**
 * A stand-in for a worklet runtime: a context with nothing but the language and `globals`. A
 * worklet arrives as the Babel plugin's code with a copy of its closure, and so does all data.
 * `bridge(value)` may give what else stands for a value there, such as a shared value.
 */
export function createIsolatedRuntime(globals = {}, bridge = () => undefined) {
    const context = createContext({ ...globals });
    const inside = (code) => runInContext(code, context);
    const own = inside('globalThis');
    // As on a device, a worklet is made once, but any two that capture the same data get a copy
    // each, and whatever is sent a second time arrives as it was the first time.
    const firstSent = new WeakMap();
    const once = (value, make) => {
        if (!firstSent.has(value)) firstSent.set(value, make());
        return firstSent.get(value);
    };

    function copyFunction(worklet, path) {
        if (!worklet.__workletHash) throw new Error(`${path} is not a worklet.`);
        for (const [name, value] of Object.entries(worklet.__closure)) {
            const isEarly = value === undefined && !OPTIONAL.includes(name);
            if (isEarly) throw new Error(`${path} captured ${name} before it was set.`);
        }
        const self = new own.Object();
        self.__closure = copy(worklet.__closure, path);
        self._recur = inside(`(${worklet.__initData.code}\n)`).bind(self);
        return self._recur;
    }

    function copy(value, path = 'argument') {
        if (value !== Object(value)) return value;
        const bridged = bridge(value);
        if (bridged !== undefined) return bridged;
        const kind = kindOf(value);
        if (kind === 'Function') return once(value, () => copyFunction(value, path));
        if (ArrayBuffer.isView(value))
            return new own[kind](once(value, () => wholeArray(value).slice()));
        if (kind === 'Map' || kind === 'Set') return new own[kind](copy([...value], path));
        if (kind !== 'Array' && Object.getPrototypeOf(value) !== Object.prototype) {
            throw new Error(`${path} is a ${kind}, which does not cross.`);
        }
        const copied = new own[kind]();
        for (const [key, item] of Object.entries(value)) copied[key] = copy(item, `${path}.${key}`);
        // A development build ignores later writes to what it has sent.
        Object.freeze(value);
        return copied;
    }

    return { copy, call: (worklet, ...args) => copy(worklet, worklet.name)(...copy(args)) };
}

/** Brings plain data back out of a runtime. */
export function copyOut(value) {
    if (value !== Object(value)) return value;
    if (ArrayBuffer.isView(value)) return globalThis[kindOf(value)].from(wholeArray(value));
    if (Array.isArray(value)) return Array.from(value, copyOut);
    return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, copyOut(item)]));
}
