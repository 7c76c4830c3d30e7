# Opt in with `pnpm lefthook install`.
pre-commit:
  commands:
    biome:
      run: pnpm biome check --no-errors-on-unmatched {staged_files}

commit-msg:
  commands:
    commitlint:
      run: pnpm commitlint --edit {1}
