"""A program that reads a document's JSON on standard input and writes its PDF to standard output.

Typst runs in a process of its own because it caches recent layouts, which would hold about 75 MB
in every web and worker process. Run it in this directory.
"""

import sys

import typst


def main() -> None:
    fonts = typst.Fonts(
        include_system_fonts=False, include_embedded_fonts=False, font_paths=["fonts"]
    )
    pdf = typst.compile(
        "document.typ",
        font_paths=fonts,
        sys_inputs={"document": sys.stdin.read()},
        pdf_tags=False,
    )
    sys.stdout.buffer.write(pdf)


if __name__ == "__main__":
    main()
