// The A4 page design that every PDF shares. pdf.py supplies the content as JSON, whose strings
// Typst prints as they are and never reads as markup.

#let data = json(bytes(sys.inputs.document))

#let primary-color = rgb("#007B8E")
#let primary-container-color = rgb("#E3F3F5")
#let on-primary-container-color = rgb("#006575")
#let text-color = rgb("#14252B")
#let secondary-text-color = rgb("#5A6B72")
#let border = 0.6pt + rgb("#E2E8F0")
#let margin = 18mm
#let header-height = 20mm

// Goes by most words and not the first, because an English sentence can start with a name.
#let is-right-to-left(value) = (
  value.matches(regex("[\u{590}-\u{8FF}]+")).len() > value.matches(regex("[A-Za-z]+")).len()
)

// An empty box lets a line break inside a word that would run off the page; Typst already breaks
// Thai and East Asian text. This is not a show rule, because one fails beyond 512 matches.
#let format-text(value) = (
  value
    .replace("\t", " ")
    .replace(regex("[^\\s\u{E00}-\u{E7F}\u{2E80}-\u{FFEF}]{24}"), match => match.text + "\u{0}")
    .split("\u{0}")
    .join(box())
)

#let format-value(value) = {
  set text(dir: rtl) if is-right-to-left(value)
  set align(left)
  format-text(value)
}

#let format-label(value) = text(fill: secondary-text-color, format-text(value))

#let truncate(value, length) = {
  let characters = value.clusters()
  let is-too-long = characters.len() > length
  format-text(if is-too-long { characters.slice(0, length).join().trim() + "…" } else { value })
}

// A header row that repeats on each page that its grid reaches.
#let format-subheading(title, index) = {
  let page-counter = counter("subheading-" + str(index))
  let band = block(width: 100%, fill: primary-container-color, inset: (x: 6pt, y: 9pt), {
    set text(10pt, weight: "semibold", fill: on-primary-container-color)
    page-counter.step()
    format-text(title)
    context if page-counter.get().first() > 1 [ (continued)]
  })
  grid.header(grid.cell(colspan: 2, band))
}

#let format-rows(cells, label-width, subheading, index) = grid(
  columns: (label-width, 1fr),
  column-gutter: 4mm,
  row-gutter: 11pt,
  ..if subheading != none { (format-subheading(subheading, index),) },
  ..cells.flatten(),
)

#let format-block(item, index) = {
  if item.kind == "title" {
    block(text(20pt, weight: "semibold", format-value(item.title)))
    block(above: 11pt, format-label(item.caption))
  } else if item.kind == "heading" {
    heading(item.text)
  } else if item.kind == "text" {
    block(item.text)
  } else if item.kind == "fields" {
    let cells = item.rows.map(((name, value)) => (format-label(name), format-value(value)))
    format-rows(cells, 38mm, item.subheading, index)
  } else if item.kind == "answers" {
    set text(9pt)
    let cells = item.rows.map(((question, answer, is-emphasized)) => if is-emphasized {
      (format-text(question), format-value(answer)).map(text.with(weight: "semibold"))
    } else {
      (format-label(question), format-value(answer))
    })
    format-rows(cells, 55%, item.subheading, index)
  } else if item.kind == "table" {
    set text(9pt)
    block(above: 4pt, table(
      columns: item.columns.map(((_, width, _)) => width * 1fr),
      align: item.columns.map(((.., is-right)) => if is-right { right } else { left }),
      stroke: (x: none, top: none, bottom: border),
      inset: (column, _) => (left: if column == 0 { 0pt } else { 6pt }, right: 0pt, y: 7pt),
      table.header(
        ..item.columns.map(((name, ..)) => text(weight: "semibold", format-label(name))),
      ),
      ..item.rows.flatten().map(format-text),
    ))
  }
}

#set document(title: data.title, author: data.author)
#set text(10pt, font: "Inter", fill: text-color, lang: "en", region: "GB")
#set par(leading: 0.69em)
#set block(spacing: 16pt)
#set page(
  paper: "a4",
  margin: (x: margin, top: header-height + 10mm, bottom: margin + 5mm),
  background: place(top, block(
    width: 100%,
    height: header-height,
    inset: (x: margin),
    fill: primary-color,
    grid(
      columns: (42mm, 1fr),
      rows: 100%,
      align: (left + horizon, right + horizon),
      text(15pt, weight: "semibold", fill: white, data.title),
      text(fill: white, truncate(data.practice_name, 100)),
    ),
  )),
  footer-descent: 5mm,
  footer: block(stroke: (top: border), inset: (top: 8pt), {
    set text(8pt, fill: secondary-text-color)
    grid(
      columns: (1fr, auto),
      column-gutter: 4mm,
      truncate(data.subject, 70),
      context [Created #data.created_on · Page #counter(page).display("1 of 1", both: true)],
    )
  }),
)
#show heading: it => block(
  width: 100%,
  above: 26pt,
  below: 12pt,
  sticky: true,
  stroke: (bottom: border),
  inset: (bottom: 8pt),
  text(13pt, weight: "semibold", fill: primary-color, it.body),
)

#for (index, item) in data.blocks.enumerate() {
  format-block(item, index)
}
