// On iOS, gesture handler takes the kind of pointer, and the Pencil's force, from any one of all the
// touches on the screen. With a hand on the glass, the Pencil may then pass for a finger, or a palm
// for the Pencil. JavaScript is told nothing that would show it, so prebuild amends the source.
const { readFileSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

const PAN_SOURCE = 'apple/Handlers/RNPanHandler.m';
const MARK = '// Amended by withPencilTouches.cjs.\n';

// Lines of the source, and what follows each.
const ADDITIONS = {
    '    _realMinimumNumberOfTouches = self.minimumNumberOfTouches;\n': `\
    self.requiresExclusiveTouchType = NO;
`,
    '  UITouch *touch = [[event allTouches] anyObject];\n': `\
  for (UITouch *other in [event allTouches]) {
    if (other.type == UITouchTypePencil) {
      touch = other;
    }
  }
`,
    '  [_gestureHandler setCurrentPointerTypeForEvent:event];\n': `\
  UITouch *landed = [touches anyObject];
  if (landed.type == UITouchTypePencil) {
    [_gestureHandler setCurrentPointerType:RNGestureHandlerStylus];
  } else if (landed.type == UITouchTypeDirect) {
    [_gestureHandler setCurrentPointerType:RNGestureHandlerTouch];
  }
`,
};

function amend(source) {
    if (source.startsWith(MARK)) return source;
    return Object.entries(ADDITIONS).reduce((text, [line, addition]) => {
        if (text.split(line).length !== 2) {
            throw new Error(`${PAN_SOURCE} has changed: revise or remove withPencilTouches.cjs.`);
        }
        return text.replace(line, line + addition);
    }, MARK + source);
}

function panSourcePath(projectRoot) {
    const manifest = 'react-native-gesture-handler/package.json';
    return join(dirname(require.resolve(manifest, { paths: [projectRoot] })), PAN_SOURCE);
}

function amendInstalledSource(config) {
    const path = panSourcePath(config.modRequest.projectRoot);
    writeFileSync(path, amend(readFileSync(path, 'utf8')));
    return config;
}

const withPencilTouches = (config) => withDangerousMod(config, ['ios', amendInstalledSource]);

module.exports = Object.assign(withPencilTouches, { amend, panSourcePath });
