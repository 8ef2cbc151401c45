@font-face {
  font-family: Onest;
  src: url('Onest-Regular.ttf');
  font-display: swap;
}
@font-face {
  font-family: Onest;
  font-weight: 600;
  src: url('Onest-SemiBold.ttf');
  font-display: swap;
}

:root {
  color-scheme: light dark;
  --background: #f1f5f9;
  --surface: #fff;
  --border: #e2e8f0;
  --text: #0f172a;
  --secondary-text: #56657a;
  --primary-fill: #1e40af;
  --primary: #1e40af;
  --primary-tint: #e8effd;
  --success: #047857;
  --success-tint: #d9f7e8;
  --warning: #92400e;
  --warning-tint: #fef3c7;
  --error: #b91c1c;
  --error-tint: #fee6e6;
  --neutral: #475569;
  --neutral-tint: #e6ebf2;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f172a;
    --surface: #1e293b;
    --border: #334155;
    --text: #f1f5f9;
    --secondary-text: #a3b1c5;
    --primary-fill: #2563eb;
    --primary: #93b8fd;
    --primary-tint: #1e3a5f;
    --success: #6ee7b7;
    --success-tint: #064e3b;
    --warning: #fcd34d;
    --warning-tint: #5a2e0c;
    --error: #fca5a5;
    --error-tint: #641b1b;
    --neutral: #cbd5e1;
    --neutral-tint: #334155;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    15px/1.4 Onest,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 24px;
  font-weight: 600;
}
h2 {
  font-size: 17px;
  font-weight: 600;
}
a {
  color: var(--primary);
}
button {
  min-height: 44px;
  padding: 0 16px;
  border: 0;
  border-radius: 14px;
  background: var(--primary-fill);
  color: #fff;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
button:active {
  opacity: 0.65;
}
.card {
  padding: 16px;
  border-radius: 16px;
  background: var(--surface);
}
.secondary {
  color: var(--secondary-text);
}
.tone-primary {
  background: var(--primary-tint);
  color: var(--primary);
}
.tone-success {
  background: var(--success-tint);
  color: var(--success);
}
.tone-warning {
  background: var(--warning-tint);
  color: var(--warning);
}
.tone-error {
  background: var(--error-tint);
  color: var(--error);
}
.tone-neutral {
  background: var(--neutral-tint);
  color: var(--neutral);
}
