@import "tailwindcss/theme.css" layer(theme);
/* Outside any layer, or react-native-web's own resets would win. */
@import "tailwindcss/utilities.css" source(".");
@import "nativewind/theme";

/* Sizes are in px because a rem is 14 px on phones and 16 px on the web. */
@theme inline {
  --color-*: initial;
  --color-transparent: transparent;
  --color-scrim: #00000066;
  --color-background: var(--background);
  --color-foreground: var(--foreground);
  --color-card: var(--card);
  --color-muted: var(--muted);
  --color-muted-foreground: var(--muted-foreground);
  --color-border: var(--border);
  --color-outline: var(--outline);
  --color-primary: var(--primary);
  --color-primary-foreground: var(--primary-foreground);
  --color-accent: var(--accent);
  --color-accent-soft: var(--accent-soft);
  --color-destructive: var(--destructive);
  --color-destructive-soft: var(--destructive-soft);
  --color-tag-amber: var(--tag-amber);
  --color-tag-amber-soft: var(--tag-amber-soft);
  --color-tag-green: var(--tag-green);
  --color-tag-green-soft: var(--tag-green-soft);
  --color-tag-blue: var(--tag-blue);
  --color-tag-blue-soft: var(--tag-blue-soft);
  --color-tag-violet: var(--tag-violet);
  --color-tag-violet-soft: var(--tag-violet-soft);
  --color-tag-rose: var(--tag-rose);
  --color-tag-rose-soft: var(--tag-rose-soft);
  --color-tag-slate: var(--tag-slate);
  --color-tag-slate-soft: var(--tag-slate-soft);

  --font-sans: Figtree, system-ui, sans-serif;
  --spacing: 4px;
  --radius-sm: 4px;
  --radius-md: 8px;
  --radius-lg: 10px;
  --radius-xl: 16px;
  --container-form: 420px;
  --container-sheet: 560px;
  --container-page: 760px;
  --text-xs: 12px;
  --text-xs--line-height: 1.3333;
  --text-sm: 14px;
  --text-sm--line-height: 1.4286;
  --text-base: 16px;
  --text-base--line-height: 1.5;
  --text-lg: 18px;
  --text-lg--line-height: 1.4444;
  --text-xl: 20px;
  --text-xl--line-height: 1.4;
  --text-2xl: 24px;
  --text-2xl--line-height: 1.3333;
}

@utility light-colors {
  --background: #fbfaf8;
  --foreground: #272320;
  --card: #f7f5f3;
  --muted: #ebe9e5;
  --muted-foreground: #67605b;
  --border: #e0dcd7;
  --outline: #8e8780;
  --primary: #e0a01f;
  --primary-foreground: #201c13;
  --accent: #81530e;
  --accent-soft: #f9eccd;
  --destructive: #b62020;
  --destructive-soft: #fbe6e4;
  --tag-amber: #714c14;
  --tag-amber-soft: #f6ebda;
  --tag-green: #147133;
  --tag-green-soft: #daf6e3;
  --tag-blue: #1d5ca5;
  --tag-blue-soft: #dae7f6;
  --tag-violet: #5c1da5;
  --tag-violet-soft: #e7daf6;
  --tag-rose: #a51d46;
  --tag-rose-soft: #f6dae3;
  --tag-slate: #4c5561;
  --tag-slate-soft: #e4e7ec;
}

@utility dark-colors {
  --background: #1b1918;
  --foreground: #efeeeb;
  --card: #252322;
  --muted: #363330;
  --muted-foreground: #ada8a4;
  --border: #3e3a38;
  --outline: #7a7571;
  --primary: #dea635;
  --primary-foreground: #181410;
  --accent: #e7b655;
  --accent-soft: #3e321e;
  --destructive: #f18383;
  --destructive-soft: #371f1f;
  --tag-amber: #e9c896;
  --tag-amber-soft: #403626;
  --tag-green: #96e9b1;
  --tag-green-soft: #26402f;
  --tag-blue: #96bce9;
  --tag-blue-soft: #263240;
  --tag-violet: #bc96e9;
  --tag-violet-soft: #322640;
  --tag-rose: #e996af;
  --tag-rose-soft: #40262e;
  --tag-slate: #b9c0ca;
  --tag-slate-soft: #32373e;
}

:root {
  @apply light-colors;
}

@media (prefers-color-scheme: dark) {
  :root {
    @apply dark-colors;
  }
}

/* A phone forces a theme through Appearance; a browser can only do it by attribute. */
html[data-theme="light"] {
  @apply light-colors;
}

html[data-theme="dark"] {
  @apply dark-colors;
}
