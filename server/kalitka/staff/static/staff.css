main { max-width: 1160px; margin: 0 auto; padding: 24px; }
nav { display: flex; flex-wrap: wrap; gap: 8px; }
strong { font-weight: 600; }
small { display: block; color: var(--secondary-text); font-size: 13px; font-weight: 400; }
button { flex-shrink: 0; }
label { display: grid; gap: 6px; color: var(--neutral); font-size: 13px; }
input, select, textarea { width: 100%; min-height: 44px; padding: 10px 12px; border: 1px solid var(--secondary-text); border-radius: 12px; background: var(--surface); color: var(--text); font: 15px/1.4 Onest, sans-serif; }
textarea { resize: vertical; }
::placeholder { color: var(--secondary-text); }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 1px; }
summary { padding: 12px 0; color: var(--error); font-weight: 600; cursor: pointer; }
dl { display: grid; grid-template-columns: max-content 1fr; }
dt, dd { padding: 10px 0; }
dt { padding-right: 16px; color: var(--secondary-text); }
dd { font-weight: 600; text-align: right; }
dt:not(:last-of-type), dd:not(:last-of-type) { border-bottom: 1px solid var(--border); }

.top-bar { display: flex; flex-wrap: wrap; align-items: center; gap: 8px 24px; min-height: 64px; padding: 8px max(24px, 50% - 556px); border-bottom: 1px solid var(--border); background: var(--surface); }
.top-bar form { margin-left: auto; }
.brand { display: flex; align-items: center; gap: 10px; color: var(--text); font-size: 17px; font-weight: 600; text-decoration: none; }
.brand img { border-radius: 8px; }
.chip { padding: 11px 16px; border-radius: 22px; background: var(--surface); color: var(--text); text-decoration: none; }
.chip[aria-current], .chip:hover { background: var(--primary-tint); color: var(--primary); }
.filters .chip[aria-current] { background: var(--primary-fill); color: #fff; }

.stack { display: flex; flex-direction: column; gap: 12px; }
.row { display: flex; align-items: center; gap: 12px; }
.spread { justify-content: space-between; }
.columns { display: grid; grid-template-columns: minmax(0, 1fr) 380px; align-items: start; gap: 16px; }
.badge { padding: 4px 10px; border-radius: 12px; font-size: 13px; font-weight: 400; white-space: nowrap; }
.banner { padding: 12px; border-radius: 12px; }
.notice { align-self: center; padding: 8px; }
.user-text { white-space: pre-wrap; }
.empty { padding: 64px 24px; text-align: center; }
.sign-in { width: min(100%, 400px); margin: 10vh auto 0; padding: 32px; gap: 16px; }

.list { padding: 0; overflow: hidden; }
.list-row { display: grid; grid-template-columns: 220px minmax(0, 1fr) 150px 170px; align-items: center; gap: 16px; padding: 14px 16px; color: inherit; text-decoration: none; outline-offset: -2px; }
.list-row + .list-row { border-top: 1px solid var(--border); }
.list-row:hover { background: var(--primary-tint); }
.list-row .badge { justify-self: end; max-width: 100%; }
.list-row .badge, .excerpt { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }

.conversation { display: flex; flex-direction: column; gap: 12px; height: max(420px, 100vh - 160px); }
/* A reversed column starts scrolled to its end, and stays there as messages arrive. */
.message-scroll { display: flex; flex: 1; flex-direction: column-reverse; overflow-y: auto; border-radius: 12px; background: var(--background); }
.messages { display: flex; flex-direction: column; gap: 8px; padding: 16px; }
.message { align-self: flex-end; max-width: 75%; padding: 10px 14px; border-radius: 18px 18px 4px; }
.from-user { align-self: flex-start; border-radius: 18px 18px 18px 4px; background: var(--surface); }
.from-bot { background: var(--neutral-tint); }
.from-agent, .from-agent small { background: var(--primary-fill); color: #fff; }
.composer { align-items: end; }

.photos { display: grid; grid-template-columns: repeat(3, 1fr); gap: 12px; }
.photos img { display: block; width: 100%; aspect-ratio: 4 / 3; border-radius: 12px; object-fit: cover; }
.street-fields { display: grid; grid-template-columns: 2fr 1fr; gap: 12px; }

@media (max-width: 860px) {
  .columns { grid-template-columns: minmax(0, 1fr); }
  .list-row { grid-template-columns: repeat(2, minmax(0, 1fr)); }
}

@media (max-width: 720px) {
  main { padding: 12px; }
  .top-bar { gap: 4px 12px; padding-inline: 12px; }
  .top-bar nav { order: 1; width: 100%; }
  .top-bar .secondary { display: none; }
  .conversation { height: max(420px, 100dvh - 190px); }
}
