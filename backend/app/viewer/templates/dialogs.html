{% from "icons.html" import render_icon_button %}
{% set close_button = render_icon_button("close", "Close", {"data-close": ""}) %}
<dialog id="pages-dialog" class="panel" aria-labelledby="pages-heading">
  <header>
    <h2 id="pages-heading">All pages</h2>
    {{ close_button }}
  </header>
  <ol id="page-grid" class="page-grid"></ol>
</dialog>

<dialog id="search-dialog" class="panel" aria-labelledby="search-heading">
  <header>
    <h2 id="search-heading">Search</h2>
    {{ close_button }}
  </header>
  <form role="search">
    <input id="search-input" class="text-field" type="search" dir="auto" aria-label="Search this book" placeholder="Search this book" autocomplete="off" enterkeyhint="search">
    <p id="search-summary" role="status"></p>
  </form>
  <ol id="search-results" class="search-results"></ol>
</dialog>

<dialog id="note-dialog" class="note" aria-labelledby="note-heading" aria-describedby="note-text">
  <header>
    <h2 id="note-heading">Note</h2>
    {{ close_button }}
  </header>
  <p id="note-text" dir="auto"></p>
  <div id="note-link"></div>
</dialog>
