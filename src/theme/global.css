@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  :root {
    --color-background: 255 255 255;
    --color-surface: 241 244 243;
    --color-foreground: 30 32 33;
    --color-primary: 118 141 133;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --color-background: 30 32 33;
      --color-surface: 45 47 47;
      --color-foreground: 250 250 250;
    }
  }
}
