:root {
  --background: #e6e9e6;
  --surface: #ffffff;
  --surface-variant: #eaf0f3;
  --divider: #dce3e7;
  --outline: #6f808d;
  --text-primary: #0e2233;
  --text-secondary: #475a69;
  --primary: #0a5688;
  --danger: #c4122c;
  --bezel: #0b1620;
  --on-dark: #ffffff;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text-primary);
  font:
    14px/1.3 Barlow-Medium,
    sans-serif;
  font-variant-numeric: tabular-nums;
}

h1,
h2,
b,
.status-bar {
  font-family: Barlow-SemiBold, sans-serif;
  font-weight: normal;
}

main {
  display: grid;
  grid-template-columns: 1fr 400px;
  height: 100vh;
  overflow: hidden;
}

aside {
  overflow-y: auto;
  padding: 18px 20px 6px;
  background: var(--surface);
  border-left: 1px solid var(--divider);
}

h1 {
  font-size: 21px;
}

h1 span {
  color: var(--outline);
}

.stage {
  position: relative;
  margin: 16px;
}

.device {
  position: absolute;
  top: 50%;
  left: 50%;
  translate: -50% -50%;
  padding: 0 10px;
  border-radius: 40px;
  background: var(--bezel);
  box-shadow: 0 18px 48px rgb(14 34 51 / 28%);
}

.device iframe {
  display: block;
  border: 0;
  border-radius: 14px;
  background: var(--surface);
}

.status-bar {
  display: flex;
  justify-content: space-between;
  padding: 15px 24px 9px;
  color: var(--on-dark);
}

.home-bar {
  width: 130px;
  height: 5px;
  margin: 12px auto;
  border-radius: 3px;
  background: var(--outline);
}

@media (width < 760px) {
  main {
    grid-template-columns: 1fr;
    grid-template-rows: 100vh auto;
    height: auto;
  }
}
