"""Writes one-font A4 PDFs, enough for the demo's documents."""

INK = "0.04 0.06 0.1"
BLUE = "0 0.38 0.9"


def draw_text(x: float, y: float, text: str, size: int = 14, is_bold: bool = False) -> str:
    """Return the operators that draw `text`. The origin is the bottom left corner, in points."""
    font = "Bold" if is_bold else "Regular"
    return f"BT {INK} rg /{font} {size} Tf {x} {y} Td <{text.encode('cp1252').hex()}> Tj ET"


def draw_line(x1: float, y1: float, x2: float, y2: float, color: str = INK) -> str:
    return f"{color} RG 2 w {x1} {y1} m {x2} {y2} l S"


def draw_box(x: float, y: float, width: float, height: float) -> str:
    return f"1 g {INK} RG 2 w {x} {y} {width} {height} re B"


def define_font(name: str) -> str:
    return f"<< /Type /Font /Subtype /Type1 /BaseFont /{name} /Encoding /WinAnsiEncoding >>"


def build_pdf(pages: list[list[str]]) -> bytes:
    """Return a PDF with one page for each list of drawing operators."""
    fonts = f"<< /Regular {define_font('Helvetica')} /Bold {define_font('Helvetica-Bold')} >>"
    page_references = " ".join(f"{3 + 2 * index} 0 R" for index in range(len(pages)))
    objects = [
        "<< /Type /Catalog /Pages 2 0 R >>",
        f"<< /Type /Pages /Kids [{page_references}] /Count {len(pages)} "
        f"/MediaBox [0 0 595 842] /Resources << /Font {fonts} >> >>",
    ]
    for operators in pages:
        content = "\n".join(operators)
        objects.append(f"<< /Type /Page /Parent 2 0 R /Contents {len(objects) + 2} 0 R >>")
        objects.append(f"<< /Length {len(content)} >>\nstream\n{content}\nendstream")

    body = "%PDF-1.4\n"
    cross_references = f"xref\n0 {len(objects) + 1}\n0000000000 65535 f \n"
    for number, definition in enumerate(objects, start=1):
        cross_references += f"{len(body):010} 00000 n \n"
        body += f"{number} 0 obj\n{definition}\nendobj\n"
    trailer = (
        f"trailer\n<< /Size {len(objects) + 1} /Root 1 0 R >>\nstartxref\n{len(body)}\n%%EOF\n"
    )
    return (body + cross_references + trailer).encode("ascii")
