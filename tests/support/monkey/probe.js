/** A hash of all that an artist could lose. It reads the arrays itself, in Node or in a page. */
export function digestOf(project) {
    let hash = 0;
    const mix = (value) => (hash = (Math.imul(hash ^ value, 0x01000193) + (hash >>> 15)) | 0);
    const mixText = (value) => [...JSON.stringify(value)].forEach((at) => mix(at.codePointAt(0)));
    const sorted = (map) => [...map].sort((a, b) => a[0] - b[0]);
    function mixColour(index) {
        const entry = project.palette.entries[index];
        mix(entry ? entry.rgb + entry.material.charCodeAt(1) * 2 ** 24 : -1);
        mix(entry ? entry.emissiveStrength * 100 : -1);
    }
    function mixChunk([key, { slots, runs, table, offsets, tiles }]) {
        const cells = slots ?? new Uint16Array(32 ** 3);
        for (let at = 0, start = 0; slots === null && at < runs.length; at += 2) {
            cells.fill(runs[at + 1], start, (start += runs[at]));
        }
        mixText([key, sorted(offsets)]);
        for (let index = 0; index < cells.length; index++) {
            if (cells[index] === 0) continue;
            mix(index);
            mixColour(table[cells[index]]);
        }
        for (const [face, texels] of sorted(tiles)) {
            mix(face);
            texels.forEach(mixColour);
        }
    }
    for (const layer of project.layerOrder.map((id) => project.layers.get(id))) {
        mixText(layer);
        for (const id of layer.objectOrder) {
            mixText(Object.entries(project.objects.get(id)).sort());
            sorted(project.volumes.get(id)?.chunks ?? []).forEach(mixChunk);
        }
    }
    return hash;
}

/** Gives the page a `probe`, which watches the app from outside and can make its writes fail. */
function installProbe(digest) {
    const seen = new WeakSet();
    const probe = { events: [], failingShare: 0, isHidden: false };
    window.probe = probe;

    // Old files are deleted only once newer ones have had a minute to reach the disk.
    const { now } = Date;
    let skippedMs = 0;
    Date.now = () => now() + skippedMs;
    probe.skipTime = (ms) => (skippedMs += ms);

    const { put } = IDBObjectStore.prototype;
    let writes = 0;
    IDBObjectStore.prototype.put = function (...args) {
        const fails = (++writes * 0.618) % 1 < probe.failingShare;
        if (fails) throw new DOMException('Full', 'QuotaExceededError');
        return put.apply(this, args);
    };

    Object.defineProperty(document, 'visibilityState', {
        get: () => (probe.isHidden ? 'hidden' : 'visible'),
    });
    probe.hide = (isHidden) => {
        probe.isHidden = isHidden;
        document.dispatchEvent(new Event('visibilitychange'));
    };

    /** The Editor's stage, which React holds as a property above the viewport. */
    probe.stage = () => {
        const view = document.querySelector('[data-testid=viewport]');
        let fiber = view?.[Object.keys(view).find((key) => key.startsWith('__reactFiber'))];
        while (fiber && !fiber.memoizedProps?.stage) fiber = fiber.return;
        return fiber?.memoizedProps.stage ?? null;
    };
    probe.digest = () => digest(probe.stage().document.project);

    /** Lets `scene.hideOverlays(hides)` take away all that the tools draw, and bring it back. */
    function watchOverlays(scene) {
        if (seen.has(scene)) return;
        seen.add(scene);
        const { setOverlay } = scene;
        const overlays = new Map();
        let areHidden = false;
        scene.setOverlay = (name, overlay) => {
            overlays.set(name, overlay);
            setOverlay(name, areHidden ? null : overlay);
        };
        scene.hideOverlays = (hides) => {
            areHidden = hides;
            overlays.forEach((overlay, name) => scene.setOverlay(name, overlay));
        };
    }

    function watch({ document: opened, scene }) {
        watchOverlays(scene);
        if (seen.has(opened)) return;
        seen.add(opened);
        const { project, history } = opened;
        const note = (type, kind) => {
            const place = `${history.cursor}/${history.patches.length}`;
            probe.events.push({ type, kind, id: project.id, digest: digest(project), place });
        };
        note('open');
        opened.subscribe(
            ({ type, patch }) => /^(edit|undo|redo)$/.test(type) && note(type, patch.kind),
        );
    }
    const watchEditor = () => probe.stage() && watch(probe.stage());
    new MutationObserver(watchEditor).observe(document, { childList: true, subtree: true });

    const centreOf = (element) => {
        const { x, y, width, height } = element.getBoundingClientRect();
        return { x: x + width / 2, y: y + height / 2 };
    };

    /** The controls that a finger could reach, with their boxes: those that work, or the greyed. */
    probe.controls = (areGreyed = false) =>
        [...document.querySelectorAll('button, input, [tabindex="0"], [role=button]')].flatMap(
            (element) => {
                const centre = centreOf(element);
                const isReachable = element.contains(document.elementFromPoint(centre.x, centre.y));
                const isMenu = element.querySelector('[role=button]') !== null;
                const isGreyed = element.ariaDisabled === 'true';
                if (!isReachable || isMenu || isGreyed !== areGreyed) return [];
                const name = element.ariaLabel ?? element.textContent;
                const role = element.tagName === 'INPUT' ? 'input' : element.role;
                return [{ element, name, role, centre, width: element.offsetWidth }];
            },
        );

    function hasStrayDrafts({ project, openEdit }) {
        const hasDrafts = ({ chunks }) => [...chunks.values()].some(({ drafts }) => drafts);
        return openEdit() === null && [...project.volumes.values()].some(hasDrafts);
    }

    /** Points of the window that show the model, from a grid round the middle. */
    function spotsOn(stage) {
        const grid = Array.from({ length: 49 }, (_, at) => ({
            x: innerWidth / 2 + (innerHeight * ((at % 7) - 3)) / 10,
            y: innerHeight / 2 + (innerHeight * (Math.floor(at / 7) - 3)) / 10,
        }));
        const isClear = ({ x, y }) => document.elementFromPoint(x, y).dataset.testid === 'viewport';
        return grid.filter((point) => isClear(point) && stage.pick(point) !== null);
    }

    const GRIPS = '[data-testid^=gizmo], [data-testid^=mirror-handle], [data-testid=height-arrow]';

    probe.look = () => {
        const stage = probe.stage();
        const canvas = document.querySelector('[data-testid=flat-canvas]');
        const status = [...document.querySelectorAll('[dir=auto]')].map((at) => at.textContent);
        return {
            events: probe.events.splice(0),
            controls: probe.controls().map(({ element, ...control }) => control),
            greyed: probe.controls(true).map(({ element, ...control }) => control),
            grips: [...document.querySelectorAll(GRIPS)].map(centreOf),
            isAtRest:
                status.includes('Saved') &&
                !stage?.document.openEdit() &&
                document.activeElement.tagName !== 'INPUT',
            projectId: stage?.document.project.id ?? null,
            hasStrayDrafts: stage !== null && hasStrayDrafts(stage.document),
            spots: stage === null ? [] : spotsOn(stage),
            isSaved: status.includes('Saved'),
            canvas: canvas?.getBoundingClientRect().toJSON() ?? null,
        };
    };

    /** Every `[path, bytes]` of one of the app's two stores. */
    probe.files = async (name) => {
        const done = (request) =>
            new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
        if (!(await indexedDB.databases()).some((known) => known.name === name)) return [];
        const database = await done(indexedDB.open(name));
        const files = database.transaction('files').objectStore('files');
        const [paths, contents] = await Promise.all([files.getAllKeys(), files.getAll()].map(done));
        database.close();
        return paths.map((path, at) => [path, contents[at]]);
    };
}

export const PROBE_SCRIPT = `(${installProbe})(${digestOf})`;
