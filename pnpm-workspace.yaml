packages:
  - packages/*

nodeLinker: hoisted
linkWorkspacePackages: true
verifyDepsBeforeRun: install

onlyBuiltDependencies:
  - better-sqlite3
  - esbuild

# Git hooks are opt-in: `pnpm lefthook install`.
ignoredBuiltDependencies:
  - lefthook

# react-native-css cannot read what later releases serialise.
overrides:
  lightningcss: 1.30.1

# Its phone runtime never lets go of a view that it has styled.
patchedDependencies:
  react-native-css@3.0.7: patches/react-native-css@3.0.7.patch
