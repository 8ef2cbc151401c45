body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  min-height: 100dvh;
}
header {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 10px;
  padding: 12px 16px;
  border-bottom: 1px solid var(--border);
  background: var(--surface);
  font-size: 17px;
  font-weight: 600;
}
main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
  width: 100%;
  max-width: 420px;
  margin: 0 auto;
  padding: 16px 16px 24px;
}
h1 {
  line-height: 1.25;
}
.icon {
  width: 22px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.summary {
  display: grid;
  flex: 1;
  gap: 8px;
  place-content: center;
  padding: 16px;
  text-align: center;
  text-wrap: balance;
}
.illustration,
.disc {
  display: grid;
  flex: none;
  place-items: center;
  border-radius: 50%;
}
.illustration {
  width: 88px;
  height: 88px;
  margin: 18px auto 26px;
  position: relative;
  isolation: isolate;
}
.illustration::before {
  content: '';
  position: absolute;
  inset: -18px;
  z-index: -1;
  border-radius: inherit;
  background: inherit;
  opacity: 0.5;
}
.illustration .icon {
  width: 46px;
}
.disc {
  width: 40px;
  height: 40px;
}
.details {
  display: flex;
  align-items: center;
  gap: 12px;
}
form {
  display: grid;
  gap: 12px;
  text-align: center;
}
button,
main > a {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 64px;
  border-radius: 16px;
  font-size: 17px;
  font-weight: 600;
  text-decoration: none;
}
button:disabled {
  opacity: 0.65;
}

@media (min-width: 600px) {
  main {
    flex: none;
    margin: auto;
  }
}
