@import 'tailwindcss';
@import 'uniwind';

@theme {
  /* Each weight is a font family, embedded under its PostScript name by app.config.ts. */
  --font-weight-*: initial;
  --font-medium: 'Inter-Medium';
  --font-semibold: 'Inter-SemiBold';
  --font-bold: 'Inter-Bold';

  --text-xs: 11px;
  --text-xs--line-height: 14px;
  --text-sm: 13px;
  --text-sm--line-height: 18px;
  --text-base: 15px;
  --text-base--line-height: 20px;
  --text-lg: 17px;
  --text-lg--line-height: 22px;
  --text-xl: 20px;
  --text-xl--line-height: 26px;
  --text-2xl: 28px;
  --text-2xl--line-height: 34px;
  --text-3xl: 40px;
  --text-3xl--line-height: 46px;

  --radius-field: 16px;
  --radius-tile: 20px;
  --radius-card: 24px;
  --radius-sheet: 32px;

  --shadow-sm: 0 2px 8px #1018280d;
  --shadow-lg: 0 8px 24px #00000024;
}

@layer theme {
  :root {
    @variant light {
      --color-background: #f2f4f7;
      --color-card: #ffffff;
      --color-card-border: #ffffff;
      --color-raised: #ffffff;
      --color-fill: #ebeef3;
      --color-fill-strong: #c8cdd6;
      --color-divider: #e6e9ef;
      --color-foreground: #16181d;
      --color-muted: #5f6672;
      --color-inverse: #ffffff;
      --color-primary: #a3e635;
      --color-on-primary: #131a05;
      --color-success: #3f6f0a;
      --color-success-surface: #e9f9cf;
      --color-warning: #9a5b00;
      --color-warning-surface: #fff1cf;
      --color-info: #1d5fd1;
      --color-info-surface: #e1edff;
      --color-secondary: #6d3fd9;
      --color-secondary-surface: #eee8ff;
      --color-danger: #c62828;
      --color-danger-surface: #fde7e7;
      --color-alarm: #d92d20;
      --color-on-alarm: #ffffff;
      --color-glow-left: #ddf6c4;
      --color-glow-right: #d6f0fa;
      --color-lit: #ffe9b0;
      --color-dimmer-start: #ffe9a8;
      --color-dimmer-end: #ffc53d;
      --color-on-dimmer: #3d2a00;
      --color-chart-lime: #a3e635;
      --color-chart-green: #65ad0f;
      --color-chart-blue: #5b9bff;
      --color-chart-violet: #a78bfa;
      --color-chart-amber: #ffc53d;
      --color-chart-pink: #f472b6;
      --color-heat: #ff8a4c;
      --color-fan: #2fc9b8;
      --color-thumb: #ffffff;
    }

    @variant dark {
      --color-background: #09090b;
      --color-card: #17181c;
      --color-card-border: #24262b;
      --color-raised: #202227;
      --color-fill: #26282e;
      --color-fill-strong: #484c56;
      --color-divider: #26282e;
      --color-foreground: #f7f8fa;
      --color-muted: #9ca3af;
      --color-inverse: #16181d;
      --color-primary: #a3e635;
      --color-on-primary: #131a05;
      --color-success: #b5f052;
      --color-success-surface: #26330f;
      --color-warning: #ffc65c;
      --color-warning-surface: #3a2c10;
      --color-info: #84b5ff;
      --color-info-surface: #142645;
      --color-secondary: #bba3ff;
      --color-secondary-surface: #291f4a;
      --color-danger: #ff8a80;
      --color-danger-surface: #40191a;
      --color-alarm: #d92d20;
      --color-on-alarm: #ffffff;
      --color-glow-left: #2a3a13;
      --color-glow-right: #10241f;
      --color-lit: #54400f;
      --color-dimmer-start: #ffe9a8;
      --color-dimmer-end: #ffc53d;
      --color-on-dimmer: #3d2a00;
      --color-chart-lime: #a3e635;
      --color-chart-green: #a3e635;
      --color-chart-blue: #5b9bff;
      --color-chart-violet: #a78bfa;
      --color-chart-amber: #ffc53d;
      --color-chart-pink: #f472b6;
      --color-heat: #ff8a4c;
      --color-fan: #2fc9b8;
      --color-thumb: #ffffff;
    }
  }
}
