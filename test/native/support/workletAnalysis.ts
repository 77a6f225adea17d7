import {existsSync} from 'node:fs';
import path from 'node:path';

import {parseSync, transformSync, traverse} from '@babel/core';
import memoize from 'lodash/memoize';

import {findCaptures, listFiles, PROJECT_ROOT, readText} from './projectFiles';

const BABEL_OPTIONS = {
  cwd: PROJECT_ROOT,
  configFile: false,
  parserOpts: {plugins: ['jsx']},
};
const SOURCE_SUFFIXES = ['.ts', '.tsx', '/index.ts', '/index.tsx'];
const WORKLET_PACKAGES = ['react-native-reanimated', 'react-native-worklets'];
const UI_RUNTIME_GLOBALS =
  /^(Array|Boolean|Date|Error|Infinity|Math|NaN|Number|Object|String|\w+\dArray|performance|undefined)$/;

const WORKLET_CALLBACK = /const (\w+) = useCallback\([^{]*\{\s*'worklet'/g;

/** A worklet that arrives in a parameter can be recognised only by its name. */
const workletParameterNames = [
  // The parameter of `useClockValue`, whose argument is checked at each call.
  'deriveValue',
  ...listFiles('src', /\.tsx?$/, {recursive: true}).flatMap(file =>
    findCaptures(readText(file), WORKLET_CALLBACK),
  ),
];

function parseProgram(code) {
  let program;
  traverse(parseSync(code, BABEL_OPTIONS), {
    Program(programPath) {
      program = programPath;
    },
  });
  return program;
}

function compileSource(source, filename) {
  const {code} = transformSync(source, {
    ...BABEL_OPTIONS,
    filename,
    presets: ['@babel/preset-typescript'],
    plugins: ['react-native-worklets/plugin'],
  });
  return parseProgram(code);
}

const compileFile = memoize(file => compileSource(readText(file), file));

/** The plugin replaces a worklet with `function xFactory({…}) {…}({…})`. */
function isWorklet(node) {
  return /Factory$/.test(node?.callee?.id?.name);
}

function classifyImport(specifier, name, importer) {
  if (!specifier.startsWith('.')) {
    return WORKLET_PACKAGES.includes(specifier) ? 'worklet' : 'function';
  }
  const file = SOURCE_SUFFIXES.map(suffix =>
    path.resolve(path.dirname(importer), specifier + suffix),
  ).find(existsSync);
  const program = compileFile(file);
  const reexport = program.node.body.find(
    ({source, specifiers}) =>
      source && specifiers?.some(({exported}) => exported?.name === name),
  );
  return reexport
    ? classifyImport(reexport.source.value, name, file)
    : classifyBinding(program.scope.getBinding(name), file);
}

/** Returns 'worklet', 'function' for a plain function, or 'unknown'. */
function classifyBinding({kind, path: declaration}, file) {
  if (kind === 'module') {
    const {node, parent} = declaration;
    return classifyImport(parent.source.value, node.imported?.name, file);
  }
  const {init} = declaration.node;
  const value =
    init?.callee?.name === 'useCallback'
      ? init.arguments[0]
      : (init ?? declaration.node);
  if (isWorklet(value)) {
    return 'worklet';
  }
  return value.type.includes('Function') ? 'function' : 'unknown';
}

/** Includes a captured default value, since the closure is unpacked in the body. */
function findUndefinedNames(code) {
  return Object.keys(parseProgram(code).scope.globals)
    .filter(name => !UI_RUNTIME_GLOBALS.test(name))
    .map(name => `${name} is undefined on the UI runtime`);
}

function runsOnJavaScriptThread({parentPath}) {
  return (
    parentPath.isCallExpression() &&
    parentPath.get('callee').toString().includes('.runOnJS(true)')
  );
}

function findCaptureProblem(worklet, name, file) {
  const binding = worklet.scope.getBinding(name);
  if (!binding) {
    return `${name} is undefined on the UI runtime`;
  }
  // The factory copies its closure when the worklet is defined.
  if (
    binding.scope.getFunctionParent() === worklet.scope.getFunctionParent() &&
    binding.path.isVariableDeclarator() &&
    binding.path.node.start > worklet.node.start
  ) {
    return `${name} is captured before its declaration`;
  }
  const references = worklet
    .get('callee')
    .scope.getBinding(name).referencePaths;
  const isCalled = references.some(({key}) => key === 'callee');
  const isCallback = references.some(
    ({listKey, parent}) =>
      listKey === 'arguments' && parent.callee.name !== 'scheduleOnRN',
  );
  if (!(isCalled || isCallback) || runsOnJavaScriptThread(worklet)) {
    return undefined;
  }
  const category = classifyBinding(binding, file);
  const isValid =
    category === 'unknown'
      ? !isCalled || workletParameterNames.includes(name)
      : category === 'worklet';
  return isValid ? undefined : `${name} is not a worklet`;
}

/** Lists what would throw on the UI runtime, although a browser runs it. */
export function findWorkletProblems(source, file) {
  const problems = [];
  compileSource(source, file).traverse({
    VariableDeclarator({node: {id, init}}) {
      if (/^_worklet_\d+_init_data$/.test(id.name)) {
        const code = init.properties.find(({key}) => key.name === 'code');
        problems.push(...findUndefinedNames(code.value.value));
      }
    },
    CallExpression(call) {
      const {callee, arguments: callArguments} = call.node;
      if (isWorklet(call.node)) {
        for (const {key} of callArguments[0].properties) {
          problems.push(findCaptureProblem(call, key.name, file));
        }
      }
      if (callee.name === 'useClockValue' && !isWorklet(callArguments[1])) {
        problems.push('deriveValue is not a worklet');
      }
    },
  });
  return problems.filter(Boolean);
}
