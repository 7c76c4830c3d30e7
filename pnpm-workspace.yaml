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
